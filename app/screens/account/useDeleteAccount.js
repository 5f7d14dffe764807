import useConfirmedAction from "../../hooks/useConfirmedAction";
import useServices from "../../hooks/useServices";

const QUESTION = {
  title: "Delete your account?",
  message: [
    "Your cameras, sites, placements and mount photos are erased, and everyone you shared those cameras with loses them.",
    "You leave other people's cameras. Placements that you made on them stay, without your name.",
    "Files kept in the app are erased too, on every phone that is signed in. Your gallery and SD cards are not touched. This cannot be undone.",
  ].join("\n\n"),
  confirmLabel: "Delete account",
};

export default function useDeleteAccount() {
  const { cloud } = useServices();

  return useConfirmedAction(QUESTION, cloud.deleteAccount);
}
