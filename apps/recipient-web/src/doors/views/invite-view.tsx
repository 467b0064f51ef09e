import type { DoorContentOf } from '@advent/domain/schemas/door';
import type { OpenedDoor } from '@advent/domain/schemas/recipient';
import type { VNode } from 'preact';
import { getApiPath } from '../../api/calendar-api';
import { LinkButton } from '../../components/button';
import { getMapUrl, Invitation } from '../objects/invitation';
import styles from './views.module.css';

export function InviteView({ door, invite }: { door: OpenedDoor; invite: DoorContentOf<'invite'> }): VNode {
  return (
    <>
      <Invitation invite={invite} eventAt={door.eventAt} />
      <div class={styles.actions}>
        <LinkButton href={getMapUrl(invite)} isExternal>
          Open map
        </LinkButton>
        <LinkButton href={getApiPath(`/doors/${door.index}/invite.ics`)} variant="secondary">
          Add to calendar
        </LinkButton>
      </div>
    </>
  );
}
