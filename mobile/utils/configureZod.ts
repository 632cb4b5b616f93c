import { z } from "zod";

// zod would otherwise compile parsers with `new Function`, which the content security policy bars.
z.config({ jitless: true });
