import React, { useState } from 'react';
import { hasSameTraits } from '../../../common/traitCorrections';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { SpriteView } from '../../../components/SpriteView';
import { useSaveTraits } from '../../../hooks/dressUp/useSaveTraits';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useToast } from '../../../hooks/useToast';
import type { Avatar } from '../../../types/records';
import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { FittedStage } from './FittedStage';
import { TouchUpPanel } from './TouchUpPanel';

interface AvatarEditorProps {
  avatar: Avatar;
}

/** The free, offline touch-up of a kept avatar. */
export const AvatarEditor: React.FC<AvatarEditorProps> = ({ avatar }) => {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const saveTraits = useSaveTraits(avatar.id);
  const [traits, setTraits] = useState(avatar.traits);
  const isChanged = !hasSameTraits(traits, avatar.traits);
  const guard = useLeaveGuard(isChanged);

  const save = useAsyncAction(async () => {
    await saveTraits(traits);
    guard.allowLeave();
    showToast({ message: 'Avatar saved', tone: 'success' });
    navigation.goBack();
  });

  const renderSprite = (scale: number): React.ReactNode => (
    <SpriteView
      label="Your avatar"
      config={{
        avatarTraits: traits,
        bodyShape: avatar.bodyShape,
        pose: 'wave',
        expression: 'smile',
        garments: [],
      }}
      scale={scale}
    />
  );

  return (
    <Screen
      header={<Header title="Your avatar" onBack={() => navigation.goBack()} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Make a new avatar"
            onPress={() => navigation.navigate('AvatarBuilder')}
          />
          <Button
            label="Save"
            isBusy={save.isRunning}
            isDisabled={!isChanged}
            onPress={save.runAction}
          />
        </ButtonRow>
      }
    >
      <FittedStage hasProps variant="lilac" maxScale={4} renderSprite={renderSprite} />
      <TouchUpPanel traits={traits} originalTraits={avatar.traits} onChange={setTraits} />
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
};
