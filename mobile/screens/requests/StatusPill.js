import {REQUEST_STATUS_NAMES} from '../../../rules/vocabulary.js';
import {Pill} from '../../components';

const TONES = {open: 'link', answered: 'success', done: 'secondary'};

export const StatusPill = ({status}) => (
  <Pill tone={TONES[status]} text={REQUEST_STATUS_NAMES[status]} />
);
