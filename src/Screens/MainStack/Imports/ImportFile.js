import {usePreventRemove} from '@react-navigation/native';
import ColumnsStep from './ColumnsStep';
import DoneStep from './DoneStep';
import FileStep from './FileStep';
import ImportProgress from './ImportProgress';
import {findPreviousStep} from './importSteps';
import ReviewStep from './ReviewStep';
import {useFileImport} from './useFileImport';
import ValuesStep from './ValuesStep';

const STEP_COMPONENTS = {
  file: FileStep,
  columns: ColumnsStep,
  values: ValuesStep,
  review: ReviewStep,
  done: DoneStep,
};

/** @param {string} props.route.params.kind a key of `IMPORT_KINDS` */
const ImportFile = ({route}) => {
  const flow = useFileImport(route.params.kind);
  const previousStep = findPreviousStep(flow);
  const Step = flow.progress ? ImportProgress : STEP_COMPONENTS[flow.step];

  // The back button, in the header or on Android, goes back one step.
  usePreventRemove(Boolean(previousStep) && !flow.progress, () =>
    flow.showStep(previousStep),
  );

  return <Step flow={flow} />;
};

export default ImportFile;
