import axios from 'axios';

import {createStandIn} from '../standIn/createStandIn';
import {StandInApp} from '../standIn/StandInApp';
import {createBrowserServices} from './createBrowserServices';
import {mountApp} from './mountApp';

// No request reaches this address. It separates the stored data from the dev server's.
const API_URL = '/stand-in';

const standIn = createStandIn(
  createBrowserServices(API_URL, axios.getAdapter('xhr')),
);

mountApp(<StandInApp standIn={standIn} />);
