import {createContext, useContext} from 'react';

/** Holds `{isBesideList, isClosable, closePane}` inside the detail pane of a `SplitView`. */
export const DetailPaneContext = createContext({isBesideList: false});

/** True where a screen sits beside its list, and so has no back button. */
export const useIsDetailPane = () => useContext(DetailPaneContext).isBesideList;
