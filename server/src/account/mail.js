import { DateTime } from "luxon";

import { formatGreeting, renderMail } from "../mail/renderMail.js";

export function buildPasswordChangedMail({ email, name, username, passwordChangedAt }, config) {
  const changeTime = DateTime.fromMillis(passwordChangedAt, {
    zone: config.operatorTimeZone,
    locale: "en-GB",
  }).toFormat("d MMMM yyyy 'at' HH:mm ZZZZ");

  return {
    to: { address: email },
    replyTo: config.supportEmail,
    ...renderMail({
      subject: "Your Veranda password was changed",
      paragraphs: [
        formatGreeting(name),
        "Your password was changed in the Veranda app. To keep connecting automatically, open the app on each of your devices and update its Wi-Fi profile.",
      ],
      fields: { Account: username, Changed: changeTime },
      note: "Wasn't you? Open the app, choose “I need credentials” and sign in with the password that we email you. That signs everyone else out.",
    }),
  };
}
