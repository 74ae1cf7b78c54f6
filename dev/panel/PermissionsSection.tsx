import React from 'react';
import { useStore } from 'zustand';
import type { PermissionName, PermissionStatus } from '../../services/Permissions';
import { setPermissionSwitch } from '../settings/permissionSwitches';
import { PanelButton } from './PanelButton';
import { PanelSection, type PanelSectionProps } from './PanelSection';

const PERMISSIONS: { name: PermissionName; title: string }[] = [
  { name: 'camera', title: 'Camera permission' },
  { name: 'microphone', title: 'Microphone permission' },
  { name: 'galleryWrite', title: 'Save-to-gallery permission' },
  { name: 'notifications', title: 'Notifications permission' },
];
const STATUSES: { status: PermissionStatus; label: string }[] = [
  { status: 'granted', label: 'Allowed' },
  { status: 'undetermined', label: 'Not asked' },
  { status: 'denied', label: 'Denied' },
];

export const PermissionsSection: React.FC<PanelSectionProps> = ({ environment: { settings } }) => {
  const permissions = useStore(settings, (state) => state.permissions);
  return PERMISSIONS.map(({ name, title }) => (
    <PanelSection key={name} title={title}>
      {STATUSES.map(({ status, label }) => (
        <PanelButton
          key={status}
          label={label}
          isSelected={permissions[name] === status}
          onPress={() => setPermissionSwitch(settings, name, status)}
        />
      ))}
    </PanelSection>
  ));
};
