import Notice from "../../components/Notice";
import MountPicture from "./MountPicture";
import useMountPhoto from "./useMountPhoto";

function NotSent({ refusal }) {
  if (refusal) {
    return (
      <Notice
        tone="danger"
        message={`This photo is only on this phone. ${refusal}`}
      />
    );
  }
  return (
    <Notice
      tone="secondary"
      icon="cloud-upload-outline"
      message="This photo is safe on this phone and waits to be sent."
    />
  );
}

export default function MountPhoto({ placement }) {
  const photo = useMountPhoto(placement);
  if (!photo) return null;

  if (!photo.uri && photo.error) {
    return (
      <Notice
        tone="secondary"
        icon="image-outline"
        message={`The mount photo is not on this phone yet. ${photo.error.message}`}
      />
    );
  }
  return (
    <>
      <MountPicture uri={photo.uri} />
      {!placement.photoUrl && <NotSent refusal={photo.refusal} />}
    </>
  );
}
