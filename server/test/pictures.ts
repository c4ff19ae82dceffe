import sharp from 'sharp';

export const plainPhoto = (width = 64, height = 48) =>
  sharp({create: {width, height, channels: 3, background: 'teal'}})
    .jpeg()
    .toBuffer();

export const drawnSignature = () =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="240">
      <rect width="600" height="240" fill="white"/>
      <path d="M50 180C80 40 110 40 115 170S160 40 190 160s60-70 90-10 50 10 80-60-10 130 60 60 80 10 130-10"
        fill="none" stroke="#12222A" stroke-width="5" stroke-linecap="round"/>
    </svg>`),
  )
    .png()
    .toBuffer();
