import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';

interface KeyboardSafeViewProps {
  /** Space that the content keeps for the home bar, which the keyboard may cover. */
  bottomInset: number;
  children: ReactNode;
}

/** Fills its parent down to the keyboard. Edge-to-edge Android needs the padding as iOS does. */
export function KeyboardSafeView({bottomInset, children}: KeyboardSafeViewProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}>
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1, pointerEvents: 'box-none'}});
