/**
 * Screen state that is saved when the system camera opens, and restored if the app is killed meanwhile.
 * Keys start with the route's key, so a value reaches only the screen that saved it. Values must be JSON.
 */
import {NavigationRouteContext} from '@react-navigation/native';
import {FormikContext} from 'formik';
import {useContext, useEffect, useEffectEvent, useState} from 'react';
import {selectChangedValues} from '@utils/formChanges';

const currentValuesByKey = new Map();
let savedValuesByKey = new Map();

export const getRestorableValues = () => Object.fromEntries(currentValuesByKey);

/** Each of `valuesByKey` is restored once, when its component mounts. */
export const queueRestoration = valuesByKey => {
  savedValuesByKey = new Map(Object.entries(valuesByKey));
};

/** `name` must be unique within its screen. */
export const useRestorationKey = name =>
  `${useContext(NavigationRouteContext)?.key}:${name}`;

const useRestoration = (name, value, onRestore) => {
  const key = useRestorationKey(name);
  const restoreValue = useEffectEvent(onRestore);

  useEffect(() => {
    if (savedValuesByKey.has(key)) {
      restoreValue(savedValuesByKey.get(key));
      savedValuesByKey.delete(key);
    }
  }, [key]);

  useEffect(() => {
    currentValuesByKey.set(key, value);
    return () => {
      currentValuesByKey.delete(key);
    };
  }, [key, value]);
};

export const useRestorableState = (name, initialValue) => {
  const [value, setValue] = useState(initialValue);
  useRestoration(name, value, setValue);
  return [value, setValue];
};

/** Makes the edits in the enclosing Formik form restorable, if there is one. */
export const useRestorableForm = () => {
  const form = useContext(FormikContext);
  useRestoration(
    'formChanges',
    form && selectChangedValues(form.initialValues, form.values),
    changes => form?.setValues({...form.values, ...changes}),
  );
};
