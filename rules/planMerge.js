import {byId, changedFields, diffDays, diffPlans} from './planDiff.js';

// Fields that only make sense together come from one side: a weight that was set for a chest press
// must not land on the lateral raise that replaced it, and a rep range must not turn upside down.
const FIELD_GROUPS = [
  ['exerciseId', 'targetWeightKg'],
  ['repsMin', 'repsMax'],
  ['sets'],
  ['restSec'],
  ['note'],
  ['supersetWithNext'],
];

const KEPT = {mineWins: true, editBeatsRemoval: true};
const PASSED_OVER = {mineWins: false, editBeatsRemoval: false};

const takesMine = (iChanged, theyChanged, {mineWins}) => iChanged && (mineWins || !theyChanged);

const mergeValue = (base, mine, theirs, policy) =>
  takesMine(mine !== base, theirs !== base, policy) ? mine : theirs;

function mergeItem(base, mine, theirs, policy) {
  const changed = (side, group) => changedFields(base, side).some(field => group.includes(field));
  const myFields = FIELD_GROUPS.filter(group =>
    takesMine(changed(mine, group), changed(theirs, group), policy),
  ).flat();
  return {...theirs, ...Object.fromEntries(myFields.map(field => [field, mine[field]]))};
}

// The entries that all three lists hold take the order of the side that moved them. Each of the
// others follows the entry that it follows on its own side.
function mergeOrder(lists, keptIds, policy) {
  const [base, mine, theirs] = lists.map(list => [...list.keys()].filter(id => keptIds.has(id)));
  const shared = ids => ids.filter(id => lists.every(list => list.has(id)));
  const moved = ids => shared(ids).join() !== shared(base).join();
  const order = shared(takesMine(moved(mine), moved(theirs), policy) ? mine : theirs);
  for (const ids of [theirs, mine]) {
    ids.forEach((id, index) => {
      if (!order.includes(id)) {
        order.splice(order.indexOf(ids[index - 1]) + 1, 0, id);
      }
    });
  }
  return order;
}

function mergeList(versions, {mergeEntry, differences}, policy) {
  const lists = versions.map(byId);
  const kept = new Map();
  for (const id of new Set([...lists[1].keys(), ...lists[2].keys()])) {
    const [base, mine, theirs] = lists.map(list => list.get(id));
    if (mine && theirs) {
      // Both have an entry that the base lacks when an earlier save of mine lost its reply.
      kept.set(id, mergeEntry(base ?? theirs, mine, theirs, policy));
    } else if (!base || (policy.editBeatsRemoval && differences(base, mine ?? theirs).length > 0)) {
      kept.set(id, mine ?? theirs);
    }
  }
  return mergeOrder(lists, kept, policy).map((id, order) => ({...kept.get(id), order}));
}

const mergeDay = (base, mine, theirs, policy) => ({
  ...theirs,
  label: mergeValue(base.label, mine.label, theirs.label, policy),
  items: mergeList(
    [base.items, mine.items, theirs.items],
    {mergeEntry: mergeItem, differences: changedFields},
    policy,
  ),
});

const mergePlan = (base, mine, theirs, policy) => ({
  ...theirs,
  name: mergeValue(base.name, mine.name, theirs.name, policy),
  days: mergeList(
    [base.days, mine.days, theirs.days],
    {mergeEntry: mergeDay, differences: diffDays},
    policy,
  ),
});

/**
 * Joins my edit of `base` with the version that someone else saved meanwhile. Where both changed
 * one field mine stays, and an edit beats a removal. An item belongs to one day for life.
 *
 * `plan` has their `version`, so it can be saved over it. `conflicts` is the work that was passed
 * over, as `diffPlans` changes to `plan`: `before` is what was kept and `after` what was not.
 * `passedOver` is the plan with every conflict settled the other way.
 */
export function mergePlans(base, mine, theirs) {
  const plan = mergePlan(base, mine, theirs, KEPT);
  const passedOver = mergePlan(base, mine, theirs, PASSED_OVER);
  return {plan, passedOver, conflicts: diffPlans(plan, passedOver)};
}
