import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import React from 'react';
import type { SignInButtonProps } from '../AccountServices';

/** The system's own button, which App Review requires for Sign in with Apple. */
export const AppleSignInButton: React.FC<SignInButtonProps> = ({
  colorScheme,
  height,
  onPress,
}) => (
  <AppleAuthenticationButton
    buttonType={AppleAuthenticationButtonType.CONTINUE}
    buttonStyle={
      colorScheme === 'dark'
        ? AppleAuthenticationButtonStyle.WHITE
        : AppleAuthenticationButtonStyle.BLACK
    }
    cornerRadius={height / 2}
    style={{ height }}
    onPress={onPress}
  />
);
