import { use, useEffect, useState } from "react";
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  View,
} from "react-native";
import {
  SafeAreaProvider,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { PromptsContext } from "../context/prompts";
import IconButton from "./IconButton";
import PromptLayer from "./PromptLayer";
import { TITLE_PROPS } from "./ScreenTop";
import ScrollArea from "./ScrollArea";
import styles from "./Sheet.styles";
import Text from "./Text";

// Enough for a 60-character name at 320 points wide.
const MAX_TITLE_LINES = 4;
const RISE_POINTS = 160;
const RISE = {
  toValue: 0,
  duration: 180,
  useNativeDriver: Platform.OS !== "web",
};

function Panel({ title, onClose, footer, children }) {
  const insets = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(RISE_POINTS));
  useEffect(() => Animated.timing(drop, RISE).start(), [drop]);

  const position = {
    marginTop: insets.top,
    paddingBottom: insets.bottom,
    transform: [{ translateY: drop }],
  };
  return (
    <Animated.View style={[styles.panel, position]}>
      <View style={styles.top}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          {...TITLE_PROPS}
          numberOfLines={MAX_TITLE_LINES}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <ScrollArea contentStyle={styles.content} footer={footer}>
        {children}
      </ScrollArea>
    </Animated.View>
  );
}

// The Modal itself does not animate: iOS cannot open one while another is sliding away.
export default function Sheet({ visible, ...panel }) {
  const prompts = use(PromptsContext);
  if (!visible) return null;

  // Android tells only the Modal about Back, even when a question lies over it.
  function goBack() {
    if (prompts.store.getState().question) prompts.dismissQuestion();
    else panel.onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={panel.title}
      onRequestClose={goBack}
    >
      {/* A sheet covers the download bar, so it measures the safe area for itself. */}
      <SafeAreaProvider>
        <PromptLayer>
          <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={panel.onClose}
              style={styles.outside}
            />
            <Panel {...panel} />
          </KeyboardAvoidingView>
        </PromptLayer>
      </SafeAreaProvider>
    </Modal>
  );
}
