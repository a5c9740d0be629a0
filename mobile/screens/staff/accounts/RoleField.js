import {ROLE_NAMES} from '../../../../rules/vocabulary.js';
import {ChipsField, Column, Text} from '../../../components';

export const ROLE_RIGHTS = {
  member: 'A member sees only their own plans and training.',
  coach:
    "A coach sees every member's training, and handles plans, requests, faults and the catalogue.",
  admin: 'An admin can do all that a coach can, and manages accounts and gym settings.',
};

export const RoleField = ({value, onChange}) => (
  <Column gap={2}>
    <ChipsField label="Role" options={ROLE_NAMES} value={value} onChange={onChange} />
    <Text variant="detail">{ROLE_RIGHTS[value]}</Text>
  </Column>
);
