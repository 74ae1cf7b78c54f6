import React from 'react';
import { AddItemScreen } from '../../screens/addItem/AddItemScreen';
import { AddWithoutAiScreen } from '../../screens/addItem/AddWithoutAiScreen';
import { BatchScreen } from '../../screens/addItem/BatchScreen';
import { CutoutEditorScreen } from '../../screens/addItem/CutoutEditorScreen';
import { CutoutJobScreen } from '../../screens/addItem/CutoutJobScreen';
import { MarkItemScreen } from '../../screens/addItem/MarkItemScreen';
import { getJobScreenId, JOB_SCREEN_OPTIONS, RootStack, SLIDE_UP_OPTIONS } from '../rootStack';

export const addItemRoutes = (
  <>
    <RootStack.Screen name="AddItem" component={AddItemScreen} options={SLIDE_UP_OPTIONS} />
    <RootStack.Screen
      name="CutoutJob"
      component={CutoutJobScreen}
      options={JOB_SCREEN_OPTIONS}
      getId={getJobScreenId}
    />
    <RootStack.Screen name="Batch" component={BatchScreen} options={SLIDE_UP_OPTIONS} />
    <RootStack.Screen
      name="MarkItem"
      component={MarkItemScreen}
      options={{ gestureEnabled: false }}
    />
    <RootStack.Screen name="AddWithoutAi" component={AddWithoutAiScreen} />
    <RootStack.Screen
      name="CutoutEditor"
      component={CutoutEditorScreen}
      // The swipe that goes back on iOS would compete with painting.
      options={{ ...SLIDE_UP_OPTIONS, gestureEnabled: false }}
    />
  </>
);
