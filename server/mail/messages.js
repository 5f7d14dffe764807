// Plain text only, so a camera's or a person's name can never become markup.
import { LIMITS } from "@gloaming/modules/rules";
import { CODE_LIFE, MINUTE } from "../durations.js";

const ROLE_DESCRIPTIONS = {
  viewer:
    "As a viewer you can watch it live and download its photos and videos.",
  operator: "As an operator you can watch it, use it and change its settings.",
};

const paragraphs = (...texts) => `${texts.join("\n\n")}\n`;

export const codeMail = (email, code) => ({
  to: email,
  subject: `${code} is your Gloaming code`,
  text: paragraphs(
    `Your Gloaming code is ${code}.`,
    `It works once, for the next ${CODE_LIFE / MINUTE} minutes. If you didn't ask for it, you can ignore this message.`,
  ),
});

export const invitationMail = (invite, link) => ({
  to: invite.email,
  subject: "You are invited to a trail camera on Gloaming",
  text: paragraphs(
    `${invite.invitedBy} has invited you to the camera “${invite.cameraName}”. ${ROLE_DESCRIPTIONS[invite.role]}`,
    `Open this link on your phone to accept or decline:\n${link}`,
    `New to Gloaming? Sign up with ${invite.email}, and the invitation will be waiting. It lasts ${LIMITS.inviteDays} days.`,
  ),
});
