jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never calls onDismiss, which iOS does once the modal is gone.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useEffectEvent } = jest.requireActual('react');
  function Modal({ visible, onDismiss, children }) {
    const reportDismissal = useEffectEvent(() => onDismiss?.());
    useEffect(() => {
      if (!visible) reportDismissal();
    }, [visible]);
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});
