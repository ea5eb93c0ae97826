import type {ClosedSosStatus, SosAlert, Spa} from '../../api';
import type {Coordinates} from '../../services/Geolocation';

/** An alert as the device stores it, until the server confirms that it is closed. */
export interface LocalAlert {
  id: string;
  /** A copy, because the call button outlives the session and its cached memberships. */
  spa: Spa;
  coordinates?: Coordinates;
  /** The server's latest response. Undefined until the server has received the alert. */
  record?: SosAlert;
  /** Set when the therapist closes the alert. */
  closingStatus?: ClosedSosStatus;
  /** Set when the server refuses the alert or the token. No further request is sent. */
  refusalReason?: string;
}

export type AlertStage = 'sending' | 'received' | 'delivered' | 'acknowledged';

export type AlertRequestType = 'raise' | 'close' | 'attachLocation';

export const getAlertStage = ({record}: LocalAlert): AlertStage => {
  if (!record) {
    return 'sending';
  }
  if (record.acknowledgedAt) {
    return 'acknowledged';
  }
  return record.deliveredAt ? 'delivered' : 'received';
};

export const isLocationShared = ({record}: LocalAlert): boolean =>
  record !== undefined && record.lat !== null;

/** The next request that brings the server up to date with `alert`, if one is needed. */
export const getPendingRequestType = (
  alert: LocalAlert,
): AlertRequestType | undefined => {
  if (alert.refusalReason) {
    return undefined;
  }
  if (!alert.record) {
    return 'raise';
  }
  if (alert.closingStatus) {
    return 'close';
  }
  return alert.coordinates && !isLocationShared(alert)
    ? 'attachLocation'
    : undefined;
};
