import { useEffect, useState } from "react";
import { Platform, View } from "react-native";

const CLOSING_MS = 5;

let closedAtMs = NaN;
const isClosing = () => Math.abs(Date.now() - closedAtMs) < CLOSING_MS;

/** A modal's native view. As on iOS, one that is presented while another is closing never shows. */
export function NativeModal({ visible, onDismiss, children }) {
  return visible && <Presented onDismiss={onDismiss}>{children}</Presented>;
}

function Presented({ onDismiss, children }) {
  const [isLost] = useState(() => Platform.OS === "ios" && isClosing());
  const [reportDismissal] = useState(() => onDismiss);

  useEffect(
    () => () => {
      closedAtMs = Date.now();
      setTimeout(reportDismissal, CLOSING_MS);
    },
    [reportDismissal],
  );

  return !isLost && <View>{children}</View>;
}

/** Each test starts its clock afresh. */
export function forgetModals() {
  closedAtMs = NaN;
}
