import type {AppServices} from '../../src/services/AppServices';
import {InMemoryApi} from '../api/InMemoryApi';
import {FakePushGateway} from '../services/FakePushGateway';
import {addSampleActivity} from './activity';
import {createSampleRecords} from './sampleRecords';

export interface StandIn {
  api: InMemoryApi;
  pushGateway: FakePushGateway;
  /** The services to hand to the app. */
  services: AppServices;
}

/** Replaces the server with sample records. `deviceServices` must have storage of its own. */
export const createStandIn = (deviceServices: AppServices): StandIn => {
  const {timeZone} = deviceServices.localization.getLocale();
  const api = new InMemoryApi(createSampleRecords(timeZone));
  addSampleActivity(api.records);
  const pushGateway = new FakePushGateway();
  return {
    api,
    pushGateway,
    services: {...deviceServices, httpAdapter: api.httpAdapter, pushGateway},
  };
};
