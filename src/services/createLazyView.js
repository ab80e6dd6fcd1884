import { Suspense, lazy } from 'react';
import { View } from 'react-native';

/** Returns a component that evaluates the export `exportName` of a module at its first render. */
export const createLazyView = (importModule, exportName) => {
  const LoadedView = lazy(async () => ({ default: (await importModule())[exportName] }));
  const LazyView = ({ style, ...props }) => (
    <Suspense fallback={<View style={style} />}>
      <LoadedView style={style} {...props} />
    </Suspense>
  );
  return LazyView;
};
