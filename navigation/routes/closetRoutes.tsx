import React from 'react';
import { ArchiveScreen } from '../../screens/closet/ArchiveScreen';
import { EditItemsScreen } from '../../screens/closet/EditItemsScreen';
import { ItemDetailScreen } from '../../screens/closet/ItemDetailScreen';
import { NeverWornScreen } from '../../screens/closet/NeverWornScreen';
import { OutfitDetailScreen } from '../../screens/closet/OutfitDetailScreen';
import { StatisticsScreen } from '../../screens/closet/StatisticsScreen';
import { RootStack } from '../rootStack';

export const closetRoutes = (
  <>
    <RootStack.Screen name="ItemDetail" component={ItemDetailScreen} />
    <RootStack.Screen name="OutfitDetail" component={OutfitDetailScreen} />
    <RootStack.Screen name="EditItems" component={EditItemsScreen} />
    <RootStack.Screen name="Archive" component={ArchiveScreen} />
    <RootStack.Screen name="Statistics" component={StatisticsScreen} />
    <RootStack.Screen name="NeverWorn" component={NeverWornScreen} />
  </>
);
