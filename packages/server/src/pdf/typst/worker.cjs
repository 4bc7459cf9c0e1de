// Plain JavaScript, because a worker thread loads it with no compiler between.
const path = require('node:path');
const { workerData } = require('piscina');
const { NodeCompiler } = require('@myriaddreamin/typst-ts-node-compiler');

const compiler = NodeCompiler.create({
  workspace: __dirname,
  fontArgs: [{ fontPaths: workerData.fontFiles }],
});

/** @param {{ template: string, json: string }} job */
module.exports = ({ template, json }) => {
  try {
    const compiled = compiler.compile({
      mainFilePath: path.join(__dirname, template),
      inputs: { json },
    });
    if (!compiled.result) {
      const causes = compiled.takeError().shortDiagnostics.map(d => d.message);
      throw new Error(`${template} did not compile: ${causes.join('; ')}`);
    }
    return compiler.pdf(compiled.result, { pdfTags: false });
  } finally {
    // Typst remembers every layout until told otherwise.
    compiler.evictCache(0);
  }
};
