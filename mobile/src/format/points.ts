export const formatChange = (points: number) => (points > 0 ? `+${points}` : String(points).replace("-", "−"));
