<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- web/icon.svg, scaled into the part that every launcher's mask shows. -->
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.68" android:scaleY="0.68">
        <path android:fillColor="#FFFFFF" android:pathData="M54,20L82,35L54,50L26,35Z M24,39.5L51.5,54.3V88L24,73Z" />
        <path android:fillColor="#B9D8FF" android:pathData="M84,39.5V46L56.5,60.8V54.3Z M84,53V59.5L56.5,74.3V67.8Z M84,66.5V73L56.5,88V81.3Z" />
    </group>
</vector>
