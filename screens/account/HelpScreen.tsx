import React from 'react';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types/navigation';
import { ContactRow } from './components/ContactRow';

export const HelpScreen: React.FC<ScreenProps<'Help'>> = ({ navigation }) => {
  const { version } = useServices().appInfo;
  return (
    <Screen isScrollable header={<Header title="Help" onBack={() => navigation.goBack()} />}>
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy Policy"
          subtitle="What is stored and sent where"
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        <ListRow
          icon="document-text-outline"
          title="Terms"
          subtitle="Tokens, plans and house rules"
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <ContactRow />
      </ListGroup>
      <ListGroup>
        <ListRow icon="information-circle-outline" title="Version" value={version} />
      </ListGroup>
    </Screen>
  );
};
