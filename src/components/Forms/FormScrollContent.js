import {useEffect, useRef, useState} from 'react';
import ScrollContent from '@components/Layout/ScrollContent';
import {GUTTER} from '@constants/sizing';
import {FormScrollContext} from './FormScrollContext';

const measureOffsetY = (view, ancestorView) =>
  new Promise(resolve =>
    view.measureLayout(ancestorView, (x, y) => resolve(y)),
  );

const scrollToTopmostView = async (scrollView, views) => {
  const offsets = await Promise.all(
    views.map(view => measureOffsetY(view, scrollView.getInnerViewRef())),
  );
  scrollView.scrollTo({y: Math.min(...offsets) - GUTTER});
};

/** The scrolling body of a form. A failed submission scrolls to the first invalid field. */
const FormScrollContent = ({submitCount, isSubmitting, ...scrollProps}) => {
  const scrollViewRef = useRef(null);
  const [formScroll] = useState(() => ({
    invalidFieldViews: new Set(),
    scrollToEnd: () => scrollViewRef.current.scrollToEnd(),
  }));
  const {invalidFieldViews} = formScroll;

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting && invalidFieldViews.size > 0) {
      scrollToTopmostView(scrollViewRef.current, [...invalidFieldViews]);
    }
  }, [submitCount, isSubmitting, invalidFieldViews]);

  return (
    <FormScrollContext value={formScroll}>
      <ScrollContent ref={scrollViewRef} {...scrollProps} />
    </FormScrollContext>
  );
};

export default FormScrollContent;
