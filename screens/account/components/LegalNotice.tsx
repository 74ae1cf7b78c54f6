import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { MIN_TOUCH_TARGET } from '../../../constants/theme';
import type { LegalPageName } from '../../../types/routes/account';

const LINE_HEIGHT = 16;
/** A link is a full touch target that takes the height of one line. */
const LINK_OVERHANG = (MIN_TOUCH_TARGET - LINE_HEIGHT) / 2;

interface LegalNoticeProps {
  onOpenPage: (page: LegalPageName) => void;
}

export const LegalNotice: React.FC<LegalNoticeProps> = ({ onOpenPage }) => {
  const renderLink = (page: LegalPageName, label: string): React.ReactElement => (
    <PressableScale role="link" onPress={() => onOpenPage(page)} style={styles.link}>
      <AppText variant="caption" color="primaryText" style={styles.linkText}>
        {label}
      </AppText>
    </PressableScale>
  );
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textSecondary" align="center">
        By continuing you accept our
      </AppText>
      <View style={styles.links}>
        {renderLink('terms', 'Terms')}
        <AppText variant="caption" color="textSecondary">
          and
        </AppText>
        {renderLink('privacy', 'Privacy Policy')}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 4,
    paddingVertical: 10,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: 4,
  },
  link: {
    paddingVertical: LINK_OVERHANG,
    marginVertical: -LINK_OVERHANG,
    paddingHorizontal: 4,
    marginHorizontal: -4,
  },
  linkText: { fontWeight: '600' },
});
