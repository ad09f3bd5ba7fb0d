import { renderMail } from "../mail/renderMail.js";

const TOPIC_TITLES = { information: "Question", suggestion: "Suggestion", problem: "Problem" };

export function buildContactMail({ localId, topic, body, replyEmail }, config) {
  return {
    to: config.supportEmail,
    replyTo: { address: replyEmail },
    ...renderMail({
      subject: `${TOPIC_TITLES[topic]} from the Veranda app`,
      paragraphs: [body],
      fields: { Topic: topic, "Reply to": replyEmail, Reference: localId },
      note: "Reply to this email to answer. The sender typed the address, and it has not been verified.",
    }),
  };
}
