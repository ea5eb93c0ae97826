import {useReducer} from 'react';

import {DetailRow} from '../../src/components/DetailRow';
import {IconButton} from '../../src/components/IconButton';
import {MenuRow} from '../../src/components/MenuRow';
import {RowGroup} from '../../src/components/RowGroup';
import {Screen} from '../../src/components/Screen';
import {ScrollContent} from '../../src/components/ScrollContent';
import {showToast} from '../../src/components/toasts';
import {TopBar} from '../../src/components/TopBar';
import {THERAPIST_ID} from '../api/builders';
import {FAILURE_MODES, type FailureMode} from '../api/InMemoryApi';
import {ChoiceRow} from './ChoiceRow';
import type {StandIn} from './createStandIn';
import {EXTERNAL_ACTIONS, type RecordChange} from './externalActions';

interface ControlPanelProps {
  standIn: StandIn;
  onClose: () => void;
}

const DELAYS_MS = [0, 500, 2000, 8000];

const FAILURE_MODE_LABELS: Record<FailureMode, string> = {
  none: 'None',
  offline: 'Offline',
  lostResponse: 'Lost response',
  serverError: 'Error 500',
  unauthorized: 'Error 401',
};

export const ControlPanel = ({
  standIn: {api, pushGateway},
  onClose,
}: ControlPanelProps) => {
  // The settings live in `api`, outside React's state.
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);

  const setDelay = (delayMs: number): void => {
    api.delayMs = delayMs;
    forceRender();
  };

  const setFailureMode = (failureMode: FailureMode): void => {
    api.failureMode = failureMode;
    // Makes the app refetch, so that the new mode shows at once.
    pushGateway.emitMessage({type: 'subscribed', id: THERAPIST_ID});
    forceRender();
  };

  const runAction = (applyChange: RecordChange): void => {
    const event = applyChange(api.records);
    if (event) {
      pushGateway.emitMessage(event);
    } else {
      showToast('error', 'The stand-in has no record for that action.');
    }
    onClose();
  };

  return (
    <Screen>
      <TopBar title="Stand-in">
        <IconButton
          icon="close"
          label="Close stand-in controls"
          color="onBrand"
          onPress={onClose}
        />
      </TopBar>
      <ScrollContent>
        <RowGroup title="Codes">
          <DetailRow
            icon="message-text-outline"
            label="Sign-in code"
            value={api.records.signInCode ?? 'Send one to any number'}
          />
          <DetailRow
            icon="dialpad"
            label="Client's check-in code"
            value={Object.keys(api.records.bookingIdsByCheckInCode).join(', ')}
          />
        </RowGroup>
        <RowGroup title="Network">
          <ChoiceRow
            label="Delay"
            values={DELAYS_MS}
            selectedValue={api.delayMs}
            getValueLabel={delayMs => `${delayMs / 1000} s`}
            onSelect={setDelay}
          />
          <ChoiceRow
            label="Failure mode"
            values={FAILURE_MODES}
            selectedValue={api.failureMode}
            getValueLabel={failureMode => FAILURE_MODE_LABELS[failureMode]}
            onSelect={setFailureMode}
          />
        </RowGroup>
        <RowGroup title="Act as a client or manager">
          {EXTERNAL_ACTIONS.map(({title, icon, applyChange}) => (
            <MenuRow
              key={title}
              icon={icon}
              title={title}
              onPress={() => runAction(applyChange)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};
