// One plan template for each goal. They name no weights, since those depend on the member.

const item = (exerciseName, sets, [repsMin, repsMax], restSec, extras) => ({
  exerciseName,
  sets,
  repsMin,
  repsMax,
  restSec,
  ...extras,
});

const SUPERSET = {supersetWithNext: true};
const EACH_SIDE = {note: 'The reps are for each side.'};

const STRENGTH = {
  name: 'Strength base',
  goal: 'strength',
  days: [
    {
      label: 'Day A · Lower',
      items: [
        item('Back squat', 4, [4, 6], 180, {note: 'Work up with two or three lighter sets first.'}),
        item('Romanian deadlift', 3, [6, 8], 150),
        item('Leg press', 3, [8, 10], 120),
        item('Standing calf raise', 3, [10, 12], 60),
        item('Hanging knee raise', 3, [8, 12], 60),
      ],
    },
    {
      label: 'Day B · Upper',
      items: [
        item('Bench press', 4, [4, 6], 180, {note: 'Stop each set with one good rep left.'}),
        item('Seated row', 4, [6, 8], 120),
        item('Overhead press', 3, [5, 7], 150),
        item('Lat pulldown', 3, [8, 10], 90),
        item('Triceps pushdown', 2, [10, 12], 60),
      ],
    },
    {
      label: 'Day C · Full body',
      items: [
        item('Deadlift', 3, [3, 5], 210, {note: 'Set the bar down and brace again for every rep.'}),
        item('Incline dumbbell press', 3, [6, 8], 120),
        item('Assisted pull-up', 3, [5, 8], 120),
        item('Split squat', 3, [6, 8], 90, EACH_SIDE),
        item('Hammer curl', 2, [8, 12], 60),
      ],
    },
  ],
};

const MUSCLE = {
  name: 'Upper and lower split',
  goal: 'muscle',
  days: [
    {
      label: 'Day A · Upper',
      items: [
        item('Bench press', 3, [6, 10], 150, {note: 'Add weight once every set reaches 10.'}),
        item('Chest-supported row', 3, [8, 12], 120),
        item('Shoulder press', 3, [8, 12], 90),
        item('Lat pulldown', 3, [10, 12], 90),
        item('Cable curl', 3, [10, 15], 60, SUPERSET),
        item('Triceps pushdown', 3, [10, 15], 60),
      ],
    },
    {
      label: 'Day B · Lower',
      items: [
        item('Back squat', 3, [6, 10], 180),
        item('Seated leg curl', 3, [10, 12], 90),
        item('Leg extension', 3, [12, 15], 90),
        item('Standing calf raise', 4, [10, 15], 60, {note: 'Wait a second in the stretch.'}),
        item('Cable crunch', 3, [10, 15], 60),
      ],
    },
    {
      label: 'Day C · Upper',
      items: [
        item('Incline dumbbell press', 3, [8, 12], 120),
        item('Assisted pull-up', 3, [6, 10], 120),
        item('Pec deck fly', 3, [12, 15], 60),
        item('Seated row', 3, [10, 12], 90),
        item('Lateral raise', 3, [12, 20], 60, SUPERSET),
        item('Hammer curl', 3, [10, 12], 60),
      ],
    },
    {
      label: 'Day D · Lower',
      items: [
        item('Romanian deadlift', 3, [8, 10], 150),
        item('Leg press', 3, [10, 15], 120),
        item('Hip thrust', 3, [8, 12], 90),
        item('Seated calf raise', 3, [12, 20], 60),
        item('Hanging knee raise', 3, [10, 15], 60),
      ],
    },
  ],
};

const FAT_LOSS = {
  name: 'Full-body supersets',
  goal: 'fat_loss',
  days: [
    {
      label: 'Day A · Squat',
      items: [
        item('Goblet squat', 3, [10, 15], 60, SUPERSET),
        item('Push-up', 3, [8, 15], 60),
        item('Lat pulldown', 3, [10, 12], 60, SUPERSET),
        item('Glute bridge', 3, [15, 20], 60),
        item('Machine crunch', 3, [12, 15], 45),
      ],
    },
    {
      label: 'Day B · Hinge',
      items: [
        item('Romanian deadlift', 3, [8, 12], 90, {note: 'Take the full rest for this one.'}),
        item('Chest press', 3, [10, 12], 60, SUPERSET),
        item('Single-leg calf raise', 3, [10, 15], 60, EACH_SIDE),
        item('Seated row', 3, [10, 12], 60, SUPERSET),
        item('Dead bug', 3, [8, 10], 60),
      ],
    },
    {
      label: 'Day C · Mixed',
      items: [
        item('Leg press', 3, [12, 15], 75),
        item('Dumbbell press', 3, [10, 12], 60, SUPERSET),
        item('One-arm dumbbell row', 3, [10, 12], 60, EACH_SIDE),
        item('Split squat', 2, [10, 12], 60, EACH_SIDE),
        item('Back extension', 2, [12, 15], 45),
      ],
    },
  ],
};

const GENERAL = {
  name: 'Full-body basics',
  goal: 'general',
  days: [
    {
      label: 'Day A · Machines',
      items: [
        item('Leg press', 3, [10, 12], 90, {note: 'Choose a weight that leaves three reps spare.'}),
        item('Chest press', 3, [8, 12], 90),
        item('Seated row', 3, [10, 12], 90),
        item('Seated leg curl', 2, [10, 12], 60),
        item('Standing calf raise', 2, [12, 15], 60),
        item('Machine crunch', 2, [12, 15], 60),
      ],
    },
    {
      label: 'Day B · Mixed',
      items: [
        item('Goblet squat', 3, [10, 12], 90),
        item('Lat pulldown', 3, [10, 12], 90),
        item('Shoulder press', 2, [8, 12], 90),
        item('Push-up', 2, [6, 12], 60, {note: 'Put your hands on a bench if you need to.'}),
        item('Back extension', 2, [10, 15], 60),
        item('Hammer curl', 2, [10, 12], 60),
      ],
    },
  ],
};

export const STARTER_TEMPLATES = [STRENGTH, MUSCLE, FAT_LOSS, GENERAL];
