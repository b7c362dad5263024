import { expo } from "../app.json";
import publisher from "./example-publisher.json";

export default { ...expo, platforms: [...expo.platforms, "web"], extra: { publisher } };
