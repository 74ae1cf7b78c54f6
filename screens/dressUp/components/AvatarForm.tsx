import { useIsFocused } from '@react-navigation/native';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { Theme } from '../../../constants/theme';
import { useOpenAiJob } from '../../../hooks/aiJobs/useOpenAiJob';
import { useMeasurementField } from '../../../hooks/dressUp/useMeasurementField';
import { usePaidTraits } from '../../../hooks/dressUp/usePaidTraits';
import { usePhotoChoice } from '../../../hooks/dressUp/usePhotoChoice';
import { useCurrentAvatar } from '../../../hooks/useCurrentAvatar';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useToast } from '../../../hooks/useToast';
import { HEIGHT, WEIGHT, type UnitSystem } from '../../../utils/dressUp/measurements';
import { useServices } from '../../../hooks/useServices';
import { useThemedStyles } from '../../../utils/theme';
import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { BodyTypePicker } from './BodyTypePicker';
import { FacePhotoCard } from './FacePhotoCard';
import { MeasurementInput } from './MeasurementInput';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'cm, kg' },
  { value: 'imperial', label: 'ft, lb' },
] as const;

interface AvatarFormProps {
  header: React.ReactNode;
}

/** The Avatar Builder's form. It starts from the current avatar's body. */
export const AvatarForm: React.FC<AvatarFormProps> = ({ header }) => {
  const styles = useThemedStyles(createStyles);
  const showToast = useToast();
  const isOnline = useIsOnline();
  const openJob = useOpenAiJob('navigate');
  const photoChoice = usePhotoChoice('face');
  const { avatar, avatarTraits, bodyShape: currentBodyShape } = useCurrentAvatar();
  const { region } = useServices();
  const [unitSystem, setUnitSystem] = useState<UnitSystem>(
    region.getSettings().measurementSystem === 'us' ? 'imperial' : 'metric',
  );
  const height = useMeasurementField(HEIGHT, currentBodyShape.heightCm, unitSystem);
  const weight = useMeasurementField(WEIGHT, currentBodyShape.weightKg, unitSystem);
  const [bodyType, setBodyType] = useState(currentBodyShape.bodyType);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const bodyShape = { heightCm: height.value, weightKg: weight.value, bodyType };
  const rejectedTraits = usePaidTraits(bodyShape);
  const { photoUri } = photoChoice;
  const isBodyChanged =
    height.isChanged || weight.isChanged || bodyType !== currentBodyShape.bodyType;
  // Keep removes this screen from under the result screen, which must not ask.
  const guard = useLeaveGuard(useIsFocused() && (photoUri !== null || isBodyChanged));

  const handleSubmit = (): void => {
    setIsSubmitted(true);
    const invalidField = [height, weight].filter((field) => !field.commitText()).at(0);
    // The toast covers a field that is scrolled out of view.
    if (!photoUri || invalidField) {
      const fieldName = photoUri ? invalidField?.measurement.label.toLowerCase() : 'face photo';
      showToast({ message: `Check your ${fieldName} first.`, tone: 'error' });
      return;
    }
    openJob.runAction({ context: { kind: 'avatar', bodyShape, rejectedTraits }, photoUri });
  };

  return (
    <Screen
      isScrollable
      header={header}
      banner={!isOnline && <OfflineBanner message="Reconnect to make your avatar." />}
      footer={
        <Button
          variant="ai"
          icon="sparkles"
          label="Make my avatar"
          tokenCost={TOKENS_PER_IMAGE}
          isBusy={openJob.isRunning}
          isDisabled={photoChoice.isDecoding}
          onPress={handleSubmit}
        />
      }
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          Let’s make a pixel you
        </AppText>
        <AppText color="textSecondary">
          Friends see your name and pixel portrait, never your photo or measurements.
        </AppText>
      </View>
      <FacePhotoCard
        photoChoice={photoChoice}
        errorMessage={isSubmitted && !photoUri ? 'Take or pick a photo of your face.' : null}
      />
      <Card>
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={unitSystem}
          onChange={setUnitSystem}
          style={styles.units}
        />
        <MeasurementInput field={height} />
        <MeasurementInput field={weight} />
      </Card>
      <BodyTypePicker avatarTraits={avatarTraits} bodyShape={bodyShape} onChange={setBodyType} />
      {avatar && (
        <AppText variant="footnote" color="textSecondary">
          Your current avatar stays until you keep the new one.
        </AppText>
      )}
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: { gap: spacing.xs },
    units: { marginBottom: spacing.sm },
  });
