import { View } from "react-native";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import Text from "../../components/Text";
import usePlatform from "../../hooks/usePlatform";
import styles from "./MountPhotoField.styles";
import MountPicture from "./MountPicture";

function Action(props) {
  return <Button compact variant="outline" style={styles.action} {...props} />;
}

export default function MountPhotoField({ photo }) {
  const { systemSettings } = usePlatform();
  const { uri, busy, error } = photo;

  return (
    <View style={styles.field}>
      <Text variant="secondary">Mount photo</Text>
      {(busy || Boolean(uri)) && <MountPicture uri={uri} />}
      <View style={styles.actions}>
        {uri ? (
          <Action
            icon="trash-outline"
            label="Remove photo"
            onPress={photo.remove}
          />
        ) : (
          <>
            <Action
              icon="camera-outline"
              label="Take photo"
              onPress={photo.take}
            />
            <Action
              icon="image-outline"
              label="Choose photo"
              onPress={photo.choose}
            />
          </>
        )}
      </View>
      <Notice
        tone="danger"
        message={error?.message}
        actionLabel={error?.code === "cameraDenied" && "Open settings"}
        onAction={() => systemSettings.open()}
      />
    </View>
  );
}
