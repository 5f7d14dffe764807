export default [
  {
    title: "What we store",
    text: "Your email address, display name and devices; your sites; your cameras with their status and settings; their placements with notes and mount photos; and who you share them with. It travels encrypted, and is stored only in the European Economic Area.",
  },
  {
    title: "What stays with you",
    text: "Photos and videos from your cameras stay on the SD card and your phone. Gloaming never uploads them. WiFi passwords go only to the camera.",
  },
  {
    title: "Who sees where a camera is",
    text: "Only its members, who also see each other's name and email address. Gloaming reads your phone's position only while you record a placement.",
  },
  {
    title: "Other companies",
    text: "There is no advertising, tracking or analytics. The map comes from Apple or Google, who can see which area it shows. Your phone's own backups may copy your gallery and the app's files outside the European Economic Area; you control that in your phone's settings.",
  },
  {
    title: "Deleting your data",
    text: "Delete account erases your details, cameras, placements and mount photos. Placements that you made on other people's cameras stay, without your name.",
  },
];
