import { useQuery } from "@tanstack/react-query";

import { Path, Svg } from "@/components/ui/shapes";
import { colors } from "@/constants/colors";

import { longitudeRatio, type MapView, pointIn } from "./mapView";

interface CoastlineProps {
  view: MapView;
}

/** The land under the pins. Its shape is fetched when a map first shows. */
export default function Coastline({ view }: CoastlineProps) {
  const { data: korea } = useQuery({
    queryKey: ["coastline"],
    queryFn: async () => (await import("@/assets/korea.json")).default,
    staleTime: Infinity,
  });
  if (!korea) return null;

  const origin = pointIn(view, { lat: 0, lng: 0 });
  const perUnit = view.scale / korea.unitsPerDegree;
  const matrix = [perUnit * longitudeRatio, 0, 0, -perUnit, origin.x, origin.y];
  return (
    <Svg aria-hidden width={view.width} height={view.height}>
      <Path
        d={korea.path}
        transform={`matrix(${matrix.join(" ")})`}
        fill={colors["brand-tint"]}
        stroke={colors["brand-bright"]}
        strokeWidth={0.6 / perUnit}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
