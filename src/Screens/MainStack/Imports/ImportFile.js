import {usePreventRemove} from '@react-navigation/native';
import ColumnsStep from './ColumnsStep';
import DoneStep from './DoneStep';
import FileStep from './FileStep';
import ImportProgress from './ImportProgress';
import ReviewStep from './ReviewStep';
import {useFileImport} from './useFileImport';

const STEP_COMPONENTS = {
  file: FileStep,
  columns: ColumnsStep,
  review: ReviewStep,
  done: DoneStep,
};
const PREVIOUS_STEPS = {columns: 'file', review: 'columns'};

/** @param {{kind: 'assets' | 'shifts'}} props.route.params */
const ImportFile = ({route}) => {
  const flow = useFileImport(route.params.kind);
  const previousStep = PREVIOUS_STEPS[flow.step];
  const Step = flow.progress ? ImportProgress : STEP_COMPONENTS[flow.step];

  // The back button, in the header or on Android, goes back one step.
  usePreventRemove(Boolean(previousStep) && !flow.progress, () =>
    flow.showStep(previousStep),
  );

  return <Step flow={flow} />;
};

export default ImportFile;
