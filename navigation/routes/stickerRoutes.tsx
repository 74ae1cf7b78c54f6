import React from 'react';
import { StickerEditorScreen } from '../../screens/stickers/StickerEditorScreen';
import { StickerMakerScreen } from '../../screens/stickers/StickerMakerScreen';
import { RootStack, SLIDE_UP_OPTIONS } from '../rootStack';

export const stickerRoutes = (
  <>
    <RootStack.Screen name="StickerMaker" component={StickerMakerScreen} />
    <RootStack.Screen
      name="StickerEditor"
      component={StickerEditorScreen}
      // The swipe that goes back on iOS would compete with dragging a sticker.
      options={{ ...SLIDE_UP_OPTIONS, gestureEnabled: false }}
    />
  </>
);
