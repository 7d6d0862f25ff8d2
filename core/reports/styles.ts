import { Html } from './html';
import type { PageSize, Paper } from './paper';

/** Sizes in CSS pixels, and columns as shares of the width. The Gantt's page breaks are worked out from them. */
export const GANTT = { font: 10, line: 13, padding: 7, indent: 14, head: 36, name: 0.24, chart: 0.54 } as const;
export const TITLE = { font: 22, line: 27, smallFont: 11, smallLine: 15, rest: 44 } as const;

const INK = '#1c2024';
const SOFT_INK = '#555b63';
const RULE = '#d5d7da';

/** Nothing in a task's entry is positioned or transformed: Chromium visits every such box once for each printed page. */
const COMMON = `
*{box-sizing:border-box;margin:0}
html{background:#fff;color:${INK};color-scheme:only light;-webkit-text-size-adjust:none;text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{font:11px/15px "Helvetica Neue",Helvetica,Roboto,Arial,sans-serif}
header{margin-bottom:12px}
header p{color:${SOFT_INK};font-size:${TITLE.smallFont}px;line-height:${TITLE.smallLine}px}
.line{display:flex;justify-content:space-between;gap:16px}
.kind{font-weight:700;letter-spacing:.4px}
h1{font-size:${TITLE.font}px;line-height:${TITLE.line}px;margin:1px 0}
bdi,.notes{white-space:pre-wrap;overflow-wrap:anywhere}
table{width:100%;border-spacing:0;table-layout:fixed}
td{padding:0}
.row{display:flex;break-inside:avoid}
.row>div{flex:none;min-width:0;padding-right:6px}
.row>.name{flex:1;padding-right:10px;font-weight:600}
.head{align-items:flex-end;padding-bottom:4px;border-bottom:1.5px solid ${INK}}
.head,.head>.name{font-weight:700}
.entry{padding:6px 0;border-bottom:1px solid ${RULE};break-inside:avoid}
.long{break-inside:auto}
.long>.row{break-after:avoid}
.notes{color:${SOFT_INK};text-align:left;padding-top:2px}
.item{display:flex;padding-top:3px;break-inside:avoid}
.box{flex:none;font-size:9px;width:11px;height:11px;margin:2px 7px 0 0;border:1px solid ${INK};border-radius:2px}
.ticked:after{content:"✓";display:block;text-align:center;font:700 1em/1.1 sans-serif}
.diamond{display:inline-block;vertical-align:-1px;font-size:5px;width:2em;margin-right:5px}
.diamond:before,.diamond:after{content:"";display:block;border:1em solid;border-color:${INK} transparent}
.diamond:before{border-top:0}.diamond:after{border-bottom:0;margin-top:-1px}
small{font-size:inherit;font-weight:400;color:${SOFT_INK}}
.name small{margin-left:3px;font-style:italic}
.when{width:17.5%}.length{width:11.5%}.days{width:27%}.state{width:17%}
.todo .item,.todo .notes,.todo .head>.name{padding-left:18px}
`;

const CHART = `
.gantt table{font-size:${GANTT.font}px;line-height:${GANTT.line}px}
.gantt table+table{break-before:page}
.gantt .body{position:relative;z-index:0}
.gantt .entry{padding:${(GANTT.padding - 1) / 2}px 0}
.gantt .entry .name{font-weight:400}
.gantt .notes,.gantt .item{padding:0 0 0 ${GANTT.indent}px;width:fit-content;background:#fff}
.gantt .box{font-size:7px;width:9px;height:9px;margin-right:5px}
.gantt .head{height:${GANTT.head - 2}px;padding:0}
.gantt .head>div{padding-bottom:3px}
.date{width:6.6%}.gantt .state{width:8.8%;white-space:nowrap}
.gantt .row>.chart{width:${GANTT.chart * 100}%;padding:0}
.tier{display:flex;height:16px;line-height:16px;font-size:9px}
.tier+.tier{font-weight:400}
.tier span{flex:none;text-indent:2px;border-left:1px solid ${RULE};white-space:nowrap;overflow:hidden}
.grid{position:absolute;z-index:-1;display:flex;top:0;right:0;bottom:0;width:${GANTT.chart * 100}%}
.grid i{flex:none;border-left:1px solid #e6e7e9}
.grid i:last-child{border-right:1px solid #e6e7e9}
.grid b{position:absolute;top:0;bottom:0;min-width:1px}
.off{background:#fbe9b7}
.worked{background:#dff3e4}
.sample{display:inline-block;vertical-align:-1px;width:10px;height:10px;margin-right:4px;border:1px solid ${RULE}}
bdi+.sample{margin-left:8px}
.now{border-left:1.5px dashed #ce2c31}
.agreed{display:block;height:2px;min-width:3px;margin-top:1px;margin-bottom:-3px;background:${SOFT_INK}}
.free{background:#f3f3f4}
.bar{display:block;margin-top:1px;height:11px;min-width:3px;border:1px solid ${INK};border-radius:2px}
.bar i{display:block;margin-top:3px;height:3px;background:${INK}}
.before{border-left:0;border-top-left-radius:0;border-bottom-left-radius:0}
.after{border-right:0;border-top-right-radius:0;border-bottom-right-radius:0}
.chart .diamond{display:block;font-size:6px;margin:1px 0 0}
.legend{flex:none}
.legend .bar{display:inline-block;vertical-align:-1px;width:28px;margin:0 6px 0 0;background:#d4d4d4}
.legend .diamond{margin-left:16px}
.legend .agreed{display:inline-block;vertical-align:3px;width:20px;margin:0 6px 0 16px}
.legend .now{margin:0 6px 0 16px}
`;

/**
 * Chromium repeats a head by itself, so there the Gantt's estimated pages are joined, and it fills each sheet. Part of a
 * grid's height is spent behind each repeated head, so the grid is made too long and clipped.
 */
const JOINED_PAGES = `@media print{
.gantt main{display:table;width:100%;table-layout:fixed}
.gantt table{display:contents}
.gantt table+table thead{display:none}
.gantt .body{overflow-y:clip}
.gantt .grid{bottom:calc(-10% - ${GANTT.head}px)}
}`;

/** iOS takes its margins from the print call. Where the engine can, it numbers the pages, and lays out only those on screen. */
export const stylesFor = (paper: Paper, { width, height, margin }: PageSize): Html =>
  new Html(`
@page{size:${paper} ${width > height ? 'landscape' : 'portrait'};@bottom-right{content:counter(page) " / " counter(pages);font:9px Helvetica,Roboto,Arial,sans-serif;color:${SOFT_INK}}}
@supports not (-webkit-touch-callout:none){@page{margin:${margin}pt}${JOINED_PAGES}}
@media screen{body{padding:${margin}pt}table+table{margin-top:${margin}pt}.lengthy .group{content-visibility:auto;contain-intrinsic-size:auto 400px}}${COMMON}${CHART}`);
