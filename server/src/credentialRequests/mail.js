import { formatGreeting, renderMail } from "../mail/renderMail.js";

const OUTCOME_DESCRIPTIONS = {
  matched: "The details match a customer. Credentials are sent to the address on record.",
  unknown_customer: "No customer has this customer ID or national ID. No credentials were sent.",
  email_mismatch: "The email address differs from the one on record. No credentials were sent.",
  suspended: "The customer is suspended. No credentials were sent.",
};

export function buildCredentialsMail({ account, password, validityHours }, config) {
  const currentPasswordNote = account.passwordHash
    ? "Your current password keeps working until you use this one."
    : "Nothing happens until this password is used.";

  return {
    to: { address: account.email },
    replyTo: config.supportEmail,
    ...renderMail({
      subject: "Your Veranda Wi-Fi credentials",
      paragraphs: [
        formatGreeting(account.name),
        `Sign in to the Veranda app with these details within ${validityHours} hours. The app then sets up your device to join our hotspots automatically.`,
      ],
      fields: { Username: account.username, Password: password },
      note: `Didn't ask for this? You can ignore this email. ${currentPasswordNote}`,
    }),
  };
}

export function buildCredentialNoticeMail({ outcome, reference, email }, config) {
  return {
    to: config.supportEmail,
    ...renderMail({
      subject: `Credential request ${outcome === "matched" ? "matched" : "rejected"}`,
      paragraphs: [OUTCOME_DESCRIPTIONS[outcome]],
      fields: { Customer: reference, "Email given": email },
      note: "The app showed the same neutral reply that it shows for every request.",
    }),
  };
}
