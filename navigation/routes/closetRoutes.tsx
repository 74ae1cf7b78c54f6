import React from 'react';
import { ArchiveScreen } from '../../screens/ArchiveScreen';
import { ItemDetailScreen } from '../../screens/ItemDetailScreen';
import { NeverWornScreen } from '../../screens/NeverWornScreen';
import { OutfitDetailScreen } from '../../screens/OutfitDetailScreen';
import { StatisticsScreen } from '../../screens/StatisticsScreen';
import { RootStack } from '../rootStack';

export const closetRoutes = (
  <>
    <RootStack.Screen name="ItemDetail" component={ItemDetailScreen} />
    <RootStack.Screen name="OutfitDetail" component={OutfitDetailScreen} />
    <RootStack.Screen name="Archive" component={ArchiveScreen} />
    <RootStack.Screen name="Statistics" component={StatisticsScreen} />
    <RootStack.Screen name="NeverWorn" component={NeverWornScreen} />
  </>
);
