import type { OpenedDoor } from '@advent/domain/schemas/recipient';
import { useContext } from 'preact/hooks';
import { useRequest, type TrackedRequest } from '../api/use-request';
import { PageContext, useCalendar } from './page-context';

interface DoorAction {
  request: TrackedRequest;
  /** A preview records nothing, so it shows `previewResult` instead of calling `send`. */
  submit: (send: () => Promise<OpenedDoor>, previewResult: OpenedDoor) => void;
}

export function useDoorAction(): DoorAction {
  const { replaceDoor } = useContext(PageContext);
  const { viewer } = useCalendar();
  const request = useRequest();

  return {
    request,
    submit: (send, previewResult) => {
      if (viewer === 'recipient') request.run(async () => replaceDoor(await send()));
      else replaceDoor(previewResult);
    },
  };
}
