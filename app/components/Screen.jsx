import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Footer from "./Footer";
import styles from "./Screen.styles";
import ScreenTop from "./ScreenTop";
import ScrollArea from "./ScrollArea";

/** Keeps a screen clear of the notch, the home bar and the keyboard. */
export default function Screen({ scroll = true, footer, children, ...top }) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const clearsHomeBar = !isAboveTabBar && (scroll || Boolean(footer));
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: clearsHomeBar ? insets.bottom : 0,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, safeArea]}>
        {Boolean(top.title) && <ScreenTop {...top} />}
        {scroll ? (
          <ScrollArea contentStyle={styles.content} footer={footer}>
            {children}
          </ScrollArea>
        ) : (
          <>
            <View style={styles.fill}>{children}</View>
            <Footer>{footer}</Footer>
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
