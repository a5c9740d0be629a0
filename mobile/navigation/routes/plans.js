import {PlanBuilderScreen} from '../../screens/plans/PlanBuilderScreen';
import {PlanScreen} from '../../screens/plans/PlanScreen';
import {PlanEditorScreen} from '../../screens/plans/editor/PlanEditorScreen';
import {LimitsScreen} from '../../screens/staff/members/LimitsScreen';
import {MemberScreen} from '../../screens/staff/members/MemberScreen';
import {MembersScreen} from '../../screens/staff/members/MembersScreen';

export const inTabs = {
  Plan: PlanScreen,
  PlanBuilder: PlanBuilderScreen,
  Members: MembersScreen,
  Member: MemberScreen,
};

export const overTabs = {PlanEditor: PlanEditorScreen, Limits: LimitsScreen};
