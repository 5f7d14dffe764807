export const ROLE_POWERS = {
  viewer:
    "Can watch live, browse and save files, and see status and placement.",
  operator: "Can view everything, capture, delete files and change settings.",
};
