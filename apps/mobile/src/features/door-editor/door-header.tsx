import { formatPlainDate } from '@advent/domain/plain-date';
import { computeDoorDate } from '@advent/domain/schedule';
import type { ReactElement } from 'react';
import type { MenuItem } from '../../components/action-menu';
import { Header } from '../../components/header';
import type { DoorContext } from './door-props';

export function DoorHeader({ door, menuItems }: { door: DoorContext; menuItems?: MenuItem[] }): ReactElement {
  const doorDate = computeDoorDate(door.settings, door.doorIndex);
  return (
    <Header
      title={`Door ${door.doorIndex}`}
      subtitle={formatPlainDate(doorDate, 'dddd D MMMM')}
      menuItems={menuItems}
    />
  );
}
