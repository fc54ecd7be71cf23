import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { Refusal } from '@/domain/core/refusal';

const REPEATED_ELEMENTS = ['trk', 'trkseg', 'trkpt'];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  // Heart rate and cadence are most of a file, and are not imported.
  stopNodes: ['*.extensions'],
  isArray: (name) => REPEATED_ELEMENTS.includes(name),
});

/** The parser represents an element without children as an empty string. */
function defineElement<Shape extends z.ZodRawShape>(
  shape: Shape
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  return z.preprocess((element) => (element === '' ? {} : element), z.object(shape));
}

function defineCoordinate(limit: number): z.ZodType<number> {
  return z.string().min(1).transform(Number).pipe(z.number().min(-limit).max(limit));
}

const pointSchema = z.object({
  lat: defineCoordinate(90),
  lon: defineCoordinate(180),
  time: z.string().default(''),
});

const trackSchema = defineElement({
  name: z.string().default(''),
  type: z.string().default(''),
  trkseg: z.array(defineElement({ trkpt: z.array(pointSchema).default([]) })).default([]),
});

const fileSchema = z.object({ gpx: defineElement({ trk: z.array(trackSchema).default([]) }) });

export type GpxPoint = z.infer<typeof pointSchema>;

interface GpxRecording {
  name: string;
  type: string;
  /** The segments of every track. The recorder was paused between segments. */
  segments: GpxPoint[][];
}

function parseTracks(text: string): z.infer<typeof trackSchema>[] {
  try {
    return fileSchema.parse(parser.parse(text.trim(), true)).gpx.trk;
  } catch {
    throw new Refusal('import_invalid_gpx');
  }
}

export function parseGpx(text: string): GpxRecording {
  const tracks = parseTracks(text);
  return {
    name: tracks.find((track) => track.name)?.name ?? '',
    type: tracks.find((track) => track.type)?.type ?? '',
    segments: tracks.flatMap((track) => track.trkseg.map((segment) => segment.trkpt)),
  };
}
