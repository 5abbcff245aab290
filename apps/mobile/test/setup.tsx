jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)

// expo-router's testing library replaces Reanimated with this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}))

jest.mock('@shopify/react-native-skia', () => {
  const { View } = require('react-native')
  const renderNothing = () => null
  return {
    Canvas: View,
    Circle: renderNothing,
    Group: renderNothing,
    Line: renderNothing,
    Path: renderNothing,
    Rect: renderNothing,
    RoundedRect: renderNothing,
  }
})

// Metro compiles the theme, so Jest has none.
jest.mock('uniwind', () => ({
  Uniwind: { setTheme: jest.fn() },
  useUniwind: () => ({ theme: 'light' }),
  useCSSVariable: (names) => (Array.isArray(names) ? names.map(() => '#000000') : '#000000'),
  withUniwind: (component) => component,
}))

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }))

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 }
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  }
})

// React Native's own mock never calls onDismiss, which iOS does once a modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useEffectEvent } = require('react')
  function ModalContent({ onDismiss, children }) {
    const handleUnmount = useEffectEvent(() => {
      if (require('react-native').Platform.OS === 'ios') onDismiss?.()
    })
    useEffect(() => () => handleUnmount(), [])
    return children
  }
  return { __esModule: true, default: (props) => props.visible && <ModalContent {...props} /> }
})
