import { Canvas, Path } from '@shopify/react-native-skia'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { createQrPath } from '../model/qr-path'

const MODULE_SIZE = 6

interface QrCodeProps {
  text: string
  /** Spoken by screen readers. */
  label: string
}

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export const QrCode = memo(function QrCode({ text, label }: QrCodeProps): ReactNode {
  const { path, size } = createQrPath(text, MODULE_SIZE)
  return (
    <View accessible role="img" aria-label={label} className="self-center rounded-control bg-white">
      <Canvas style={{ width: size, height: size }}>
        <Path path={path} color="black" antiAlias={false} />
      </Canvas>
    </View>
  )
})
