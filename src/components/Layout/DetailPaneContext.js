import {createContext, useContext} from 'react';

export const DetailPaneContext = createContext(false);

/** True inside the detail pane of a `SplitView`, where a screen has no back button. */
export const useIsDetailPane = () => useContext(DetailPaneContext);
