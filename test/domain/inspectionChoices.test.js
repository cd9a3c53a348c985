import {listInspectionChoices} from '@domain/inspectionChoices';
import {buildAsset, buildSchedule} from '../fakes/assets';

const ASSET = buildAsset({
  templateId: 'pre-use',
  schedules: [
    buildSchedule({id: 'each-shift', templateId: 'pre-use'}),
    buildSchedule({id: 'by-hours', templateId: 'service'}),
    buildSchedule({id: 'yearly', templateId: 'service'}),
  ],
});

test.each([
  ['nothing is required', [], [], ['pre-use']],
  ['one schedule is required', ['by-hours'], [], ['service']],
  ['two schedules share a template', ['by-hours', 'yearly'], [], ['service']],
  [
    'two templates are required',
    ['each-shift', 'yearly'],
    [],
    ['pre-use', 'service'],
  ],
  ['only a draft exists', [], ['service'], ['service']],
])(
  'the choices when %s',
  (_name, requiredIds, startedTemplateIds, expectedTemplateIds) => {
    const restrictions = requiredIds.map(refId => ({refId}));

    const choices = listInspectionChoices(ASSET, {
      restrictions,
      startedTemplateIds,
    });

    expect(choices.map(({templateId}) => templateId)).toEqual(
      expectedTemplateIds,
    );
  },
);
