import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useStorefrontActions } from '../../../hooks/billing/useStorefrontActions';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getSubscribedTier } from '../../../utils/billing/planTexts';

export const PlanLinks: React.FC<{ isStorefrontAvailable: boolean }> = ({
  isStorefrontAvailable,
}) => {
  const navigation = useAppNavigation();
  const { account, isPlanActive } = useAccount();
  const { restore, manageSubscription } = useStorefrontActions();
  const isSubscribed = getSubscribedTier(account, isPlanActive) !== null;
  return (
    <>
      <SectionHeader title="Your account" />
      <ListGroup>
        <ListRow
          icon="receipt-outline"
          title="Token history"
          onPress={() => navigation.navigate('TokenHistory')}
        />
        {isSubscribed && (
          <ListRow
            icon="card-outline"
            title="Manage subscription"
            subtitle={
              isStorefrontAvailable ? undefined : 'Change or cancel it in your store account.'
            }
            isBusy={manageSubscription.isRunning}
            onPress={isStorefrontAvailable ? manageSubscription.runAction : undefined}
          />
        )}
        {isStorefrontAvailable && (
          <ListRow
            icon="refresh-outline"
            title="Restore purchases"
            hasChevron={false}
            isBusy={restore.isRunning}
            onPress={restore.runAction}
          />
        )}
      </ListGroup>
      <View style={styles.legalLinks}>
        <Button
          variant="text"
          label="Terms"
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <Button
          variant="text"
          label="Privacy"
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  legalLinks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
});
