import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconCircle } from '../../components/IconCircle';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import type { Theme } from '../../constants/theme';
import type { LegalPageName } from '../../types/routes/account';
import { useThemedStyles } from '../../utils/theme';
import { ContactRow } from './components/ContactRow';
import { LEGAL_PAGES } from './components/legalPages';

/** The screen is in both the onboarding stack and the main stack. */
interface LegalScreenProps {
  navigation: { goBack: () => void };
  route: { params: { page: LegalPageName } };
}

export const LegalScreen: React.FC<LegalScreenProps> = ({ navigation, route }) => {
  const styles = useThemedStyles(createStyles);
  const { title, summary, sections } = LEGAL_PAGES[route.params.page];
  return (
    <Screen isScrollable header={<Header title={title} onBack={() => navigation.goBack()} />}>
      <AppText color="textSecondary">{summary}</AppText>
      {sections.map((section) => (
        <Card key={section.title} style={styles.section}>
          <View style={styles.heading}>
            <IconCircle icon={section.icon} tone="primary" size={36} />
            <AppText role="heading" variant="headline" style={styles.title}>
              {section.title}
            </AppText>
          </View>
          {section.paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
      <ListGroup>
        <ContactRow />
      </ListGroup>
    </Screen>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    section: { gap: spacing.sm },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
  });
