import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import account from "./en/account.json";
import activity from "./en/activity.json";
import changePassword from "./en/changePassword.json";
import common from "./en/common.json";
import connection from "./en/connection.json";
import connectionCheck from "./en/connectionCheck.json";
import contact from "./en/contact.json";
import coverage from "./en/coverage.json";
import faq from "./en/faq.json";
import home from "./en/home.json";
import notification from "./en/notification.json";
import onboarding from "./en/onboarding.json";
import setup from "./en/setup.json";
import time from "./en/time.json";
import validation from "./en/validation.json";

const translation = {
  account,
  activity,
  changePassword,
  common,
  connection,
  connectionCheck,
  contact,
  coverage,
  faq,
  home,
  notification,
  onboarding,
  setup,
  time,
  validation,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation } },
  // React Native renders strings as text, never as HTML.
  interpolation: { escapeValue: false },
});
