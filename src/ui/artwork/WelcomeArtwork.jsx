import { useId } from 'react'

import { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'

export function WelcomeArtwork({ colors }) {
  const gradientId = useId()

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.42" stopColor="#1B4D3A" />
          <Stop offset="0.8" stopColor="#5E9572" />
        </LinearGradient>
      </Defs>
      <Rect width="390" height="390" fill={`url(#${gradientId})`} />
      <Path d="M0 246 26 224 44 236 72 210 104 244 140 232 170 250 330 230 362 200 390 222V380H0Z" fill="#5E9572" />
      <Path
        d="M40 320 92 262 104 232 118 226 128 246 142 254 156 204 168 186 184 190 196 232 206 238 216 196 232 170 250 176 262 220 274 228 284 202 298 196 312 238 346 262 390 276V380H40Z"
        fill="#F1E7D0"
      />
      <Path
        d="M118 226 128 246 142 254 134 300 116 310 122 262ZM168 186 184 190 196 232 206 238 198 300 166 314 178 256 170 232ZM232 170 250 176 262 220 274 228 268 290 232 304 244 246 234 216ZM298 196 312 238 346 262 390 276V320H292L302 258 294 234Z"
        fill="#C4BFA3"
      />
      <Path d="M0 272C40 262 70 276 110 288S190 296 240 280 330 250 390 256V390H0Z" fill="#86B08A" />
      <Path d="M0 326C50 312 90 304 150 304S230 280 290 262 360 246 390 248V390H0Z" fill="#37704F" />
      <Path d="M0 352C70 358 150 352 230 336S340 308 390 310V394H0Z" fill="#1B4D3A" />
      <Path d="M14 314l8.8 19.8h-3.96l8.36 24.20h-26.4l8.36 -24.20h-3.96z" fill="#1B4D3A" />
      <Path d="M32 332l5.60 12.6h-2.52l5.32 15.40h-16.8l5.32 -15.40h-2.52z" fill="#1B4D3A" />
      <Path d="M338 294l6 13.5h-2.69l5.7 16.5h-18l5.7 -16.5h-2.69z" fill="#1B4D3A" />
      <Path d="M357 278l8.4 18.90h-3.78l7.98 23.1h-25.2l7.98 -23.1h-3.78z" fill="#1B4D3A" />
      <Path d="M377 284l6.80 15.3h-3.06l6.46 18.70h-20.4l6.46 -18.70h-3.06z" fill="#1B4D3A" />
      <Path
        d="M52 338Q91 343 124 322Q163 333 196 318Q232 317 262 290Q297 294 326 272"
        fill="none"
        stroke="#FFFDF8"
        strokeWidth="2.5"
        strokeLinecap="round"
      />
      <Circle cx="52" cy="338" r="7" fill="#FFFDF8" />
      <Circle cx="124" cy="322" r="7" fill="#FFFDF8" />
      <Circle cx="196" cy="318" r="7" fill="#FFFDF8" />
      <Circle cx="262" cy="290" r="7" fill="#FFFDF8" />
      <Circle cx="326" cy="272" r="15" fill="none" stroke="#F5B53F" strokeWidth="2" opacity="0.7" />
      <Circle cx="326" cy="272" r="8.5" fill="#F5B53F" />
      <Path d="M0 380C90 392 200 386 280 374S360 366 390 368V400H0Z" fill={colors.background} />
    </>
  )
}
